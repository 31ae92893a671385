import { defineMembers, type FoodTable } from './foodDefinition';

export const SEAFOOD = {
  seafood: {
    aliases: `fruits de mer, frutti di mare, seafood mix, marinara mix, sea food, sea urchin, uni,
      sea cucumber, jellyfish`,
  },
  ...defineMembers('seafood', {
    fish: { aliases: 'isinglass' },
    shellfish: { aliases: 'shell fish' },
  }),
  ...defineMembers('shellfish', {
    crustaceans: { aliases: 'crustacea' },
    molluscs: { aliases: 'mollusks, bivalves' },
  }),
  ...defineMembers('fish', {
    whiteFish: {
      aliases: `whitefish, cisco, cusk, tusk, grenadier, burbot, wolffish, kingklip, lingfish,
        dab fillet, sand dab, witch sole, wrasse, tautog, scup, sheepshead, weakfish, red drum,
        black drum, meagre, cobia, snook, barracuda, snoek, sea robin, rascasse, tarakihi, hapuka,
        warehou, morwong, mulloway, garfish, gemfish, leatherjacket, parrotfish, triggerfish,
        lionfish, pufferfish, fugu, hirame, tench, barbel, vendace, pickerel, bluegill, catla,
        pabda, bhetki, Bombay duck, snakehead, hairtail, ribbonfish, scabbardfish, alfonsino,
        gilthead, daurade, merluza, Theragra, Pollachius, Merluccius, Melanogrammus, Macruronus,
        Pleuronectes, Limanda, Oreochromis, Dicentrarchus, Sparus, Lophius, Sebastes, Molva,
        Merlangius, Micromesistius, threadfin, Nemipterus, Nemipteridae, Gadidae, Merlucciidae,
        Sparidae, Pleuronectidae, lizardfish, itoyori`,
    },
    oilyFish: {
      aliases: `saury, scad, alewife, bloater, buckling, kahawai, surmai, bangus, kapenta, omena,
        grayling, lamprey, Trachurus, Clupeidae, Scombridae, Salmonidae, Engraulidae`,
    },
    tuna: {
      aliases: `tuna fish, tunafish, albacore, ahi, skipjack, yellowfin, bluefin, tuna steak,
        Thunnus, Katsuwonus, bigeye, tongol, maguro, ventresca, mojama, tonno, Chicken of the Sea`,
    },
    anchovy: {
      aliases: `boquerones, ikan bilis, niboshi, alici, Gentleman's Relish, Engraulis, anchoïade,
        bagna cauda, myeolchi`,
    },
    swordfish: { aliases: 'marlin, swordfish steak, shark, dogfish, huss, opah' },
    eel: { aliases: 'unagi, conger, anago' },
    roe: {
      aliases: 'caviar, fish eggs, bottarga, tobiko, masago, ikura, mentaiko, tarama, lumpfish',
    },
    bonito: { aliases: 'katsuobushi, Maldive fish' },
  }),
  ...defineMembers('whiteFish', {
    cod: {
      aliases: `codfish, bacalao, bacalhau, baccalà, saltfish, stockfish, scrod, lingcod,
        cod steak, Gadus, skrei, lutefisk, cod liver oil`,
    },
    haddock: { aliases: 'finnan haddie, Arbroath smokie' },
    halibut: { aliases: 'halibut steak' },
    pollock: { aliases: 'pollack, coley, saithe' },
    hake: {
      aliases: `whiting, hoki, ling fillet, blue ling, common ling, pink ling, pouting,
        blue grenadier`,
    },
    plaice: { aliases: 'flounder, fluke, turbot, brill, megrim, flatfish' },
    sole: { aliases: 'lemon sole, Dover sole' },
    seaBass: { aliases: 'bass, seabass, branzino, branzini, barramundi, loup de mer, toothfish' },
    bream: { aliases: 'seabream, dorade, dorado, porgy, pomfret, pompano, John Dory, dory' },
    snapper: {
      aliases: `grouper, rockfish, redfish, tilefish, orange roughy, flathead, gurnard, mullet,
        corvina, croaker`,
    },
    tilapia: {},
    catfish: { aliases: 'basa, pangasius, swai, river cobbler, panga, tra fish' },
    monkfish: { aliases: 'anglerfish' },
    mahiMahi: { aliases: 'mahi, mahimahi' },
    perch: { aliases: 'pike, walleye, zander, carp, rohu, crappie, sturgeon' },
    skate: { aliases: 'ray wing' },
  }),
  ...defineMembers('oilyFish', {
    salmon: {
      aliases: `lox, gravlax, gravadlax, sockeye, coho, chinook, salmon steak, Salmo,
        Oncorhynchus, keta`,
    },
    trout: { aliases: 'steelhead, Arctic char' },
    mackerel: { aliases: 'saba, wahoo, bluefish, Scomber' },
    sardine: {
      aliases: `pilchard, sprat, whitebait, brisling, sild, smelt, capelin, Sardina, Sardinella,
        Sardinops, Sprattus`,
    },
    herring: { aliases: 'kipper, rollmop, shad, hilsa, menhaden, Clupea, matjes' },
    yellowtail: { aliases: 'hamachi, kingfish, amberjack, trevally' },
    sablefish: { aliases: 'butterfish, milkfish, escolar' },
  }),
  ...defineMembers('crustaceans', {
    prawn: {
      aliases: `shrimp, gambas, camarones, crevette, ebi, Penaeus, Litopenaeus, vannamei, monodon,
        Metapenaeus, Parapenaeus, Parapenaeopsis, Fenneropenaeus, Pandalus, Crangon, Pleoticus,
        Macrobrachium, Palaemon, Solenocera, Acetes, Aristeus, gamberi, camarón, carabinero,
        jhinga, Penaeidae, Pandalidae`,
      mayContain: ['sulphites'],
    },
    crab: {
      aliases: `crabmeat, crab meat, Dungeness, Cancer pagurus, Portunus, Callinectes,
        Chionoecetes, Paralithodes, Lithodes, Scylla, Maja, kani`,
    },
    lobster: {
      aliases: `lobster meat, Moreton Bay bug, Balmain bug, Homarus, Panulirus, Palinurus, Jasus,
        langouste, tomalley`,
    },
    crayfish: {
      aliases: 'crawfish, crawdad, yabby, Procambarus, Astacus, Pacifastacus, Cherax, écrevisse',
    },
    langoustine: { aliases: 'langostino, Nephrops' },
    krill: { aliases: 'Euphausia' },
    barnacle: { aliases: 'percebes' },
  }),
  ...defineMembers('molluscs', {
    mussel: { aliases: 'moules, Mytilus, Perna, cozze' },
    clam: {
      aliases: `quahog, littleneck, cherrystone, vongole, geoduck, pipi, razor clam, Ruditapes,
        Venerupis, Meretrix, Mercenaria, Spisula, Paphia, Ensis, palourde, tellina, almeja, asari,
        tuatua, Mesodesma, Mactra, Donax, Tapes, Chamelea, Arctica, Veneridae`,
    },
    oyster: { aliases: 'Crassostrea, Ostrea, huître' },
    scallop: {
      aliases: `coquille, bay scallop, conpoy, Pecten, Placopecten, Argopecten, Zygochlamys,
        Chlamys, Aequipecten, queenie, hotate, Saint-Jacques`,
    },
    squid: {
      aliases: `calamari, calamar, squid ink, nero di seppia, Loligo, Illex, Dosidicus, Todarodes,
        Uroteuthis, Doryteuthis, Nototodarus, chipirones, cephalopod`,
    },
    octopus: { aliases: 'octopi, pulpo, Eledone, tako, polpo' },
    cuttlefish: { aliases: 'cuttle fish, sepia, Sepiella, seppia' },
    cockle: { aliases: 'Cerastoderma, Anadara' },
    snail: {
      aliases: `escargot, whelk, winkle, periwinkle, conch, limpet, scungilli, Helix, Buccinum,
        Littorina, Achatina, bulot, murex`,
    },
    abalone: { aliases: 'paua, Haliotis, ormer' },
  }),
  fishSauce: {
    aliases: 'nam pla, nuoc mam, nuoc cham, patis, colatura, garum, anchovy sauce, prahok, pla ra',
    contains: ['anchovy'],
    mayContain: ['crustaceans'],
  },
  worcestershireSauce: {
    name: 'Worcestershire sauce',
    aliases: 'Worcestershire, Worcester sauce, Lea & Perrins, Lea and Perrins, Worcester',
    contains: ['anchovy'],
    mayContain: ['barley', 'soy', 'tamarind', 'onion', 'garlic'],
  },
  dashi: {
    aliases: 'dashi stock, dashi broth, Hondashi',
    contains: ['fish'],
    mayContain: ['soy', 'seaweed'],
  },
  fishStock: {
    aliases: 'fish broth, fumet, fish bouillon, fish stock cube',
    contains: ['fish'],
    mayContain: ['shellfish', 'celery'],
  },
  seafoodStock: {
    aliases: 'seafood broth, bouillabaisse, paella',
    contains: ['seafood'],
    mayContain: ['celery'],
  },
  surimi: {
    aliases: `imitation crab, imitation crabmeat, imitation crab meat, crab stick, crabstick,
      seafood stick, kamaboko, kanikama, narutomaki, fish ball`,
    contains: ['whiteFish'],
    mayContain: ['crab', 'egg', 'wheat', 'soy'],
  },
  fishFingers: {
    aliases: 'fish sticks, fishcake, fish cake',
    contains: ['whiteFish', 'wheat'],
    mayContain: ['egg', 'milk', 'mustard'],
  },
  taramasalata: { contains: ['roe'], mayContain: ['wheat'] },
  shrimpPaste: {
    aliases: 'belacan, belachan, blachan, terasi, kapi, bagoong, saeujeot, mam tom',
    contains: ['prawn'],
    mayContain: ['fish'],
  },
  scampi: { contains: ['langoustine'], mayContain: ['wheat'] },
  prawnCrackers: {
    aliases: 'shrimp chips, krupuk',
    contains: ['prawn'],
    mayContain: ['wheat', 'cassava'],
  },
  bisque: { contains: ['milk'], mayContain: ['crustaceans', 'fish', 'celery', 'wheat'] },
  chowder: { contains: ['milk'], mayContain: ['seafood', 'celery', 'wheat'] },
  oysterSauce: {
    aliases: 'oyster-flavored sauce, oyster-flavoured sauce',
    contains: ['oyster'],
    mayContain: ['wheat', 'fish', 'soy', 'corn'],
  },
  xoSauce: {
    name: 'XO sauce',
    contains: ['scallop', 'prawn'],
    mayContain: ['soy', 'wheat', 'fish', 'pork'],
  },
  clamato: { name: 'Clamato', contains: ['clam', 'tomato'], mayContain: ['celery'] },
  shito: { contains: ['fish', 'prawn', 'chilli'] },
} as const satisfies FoodTable;
