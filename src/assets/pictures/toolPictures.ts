import backpack from '@iconify-icons/fluent-emoji-flat/backpack';
import basket from '@iconify-icons/fluent-emoji-flat/basket';
import chartIncreasing from '@iconify-icons/fluent-emoji-flat/chart-increasing';
import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import cook from '@iconify-icons/fluent-emoji-flat/cook';
import globe from '@iconify-icons/fluent-emoji-flat/globe-showing-europe-africa';
import ladder from '@iconify-icons/fluent-emoji-flat/ladder';
import notebook from '@iconify-icons/fluent-emoji-flat/notebook';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import pill from '@iconify-icons/fluent-emoji-flat/pill';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import receipt from '@iconify-icons/fluent-emoji-flat/receipt';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';

/** The tools on Home. `products` is "Our foods" and `handover` is "Out and about". */
export const TOOL_PICTURES = {
  swap: potOfFood,
  recipes: openBook,
  products: basket,
  scans: receipt,
  handover: backpack,
  carerSheet: clipboard,
  partyMessage: partyPopper,
  chefCard: cook,
  translatedPlan: globe,
  diary: notebook,
  trials: ladder,
  oit: chartIncreasing,
  medicines: pill,
  clinic: stethoscope,
};
