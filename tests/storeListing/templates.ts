import { readFileSync } from 'node:fs';

import { buildPictureSvg, type PictureName } from '@/assets/pictures';
import { darkPalette, lightPalette } from '@/styles/palettes';
import { onboarding } from '@/translations/en/onboarding';

import type { Slide } from './slides';

export interface Size {
  width: number;
  height: number;
}

/** A screenshot of the app. All lengths are in the app's dp. */
export interface Capture extends Size {
  png: Buffer;
  clockText: string;
  isDark?: boolean;
  calloutBox?: Size & { x: number; y: number };
}

const BACKGROUNDS = {
  green: { fill: '#14663F', disc: '#1F7A4E', text: '#FAFAF4', accent: '#B5EBC9' },
  lilac: { fill: '#ECE5F6', disc: '#D8CBEE', text: '#271846', accent: '#5B3AA3' },
  mint: { fill: '#DCF0E2', disc: '#B9E2C6', text: '#06301B', accent: '#14663F' },
  rose: { fill: '#FCE4E0', disc: '#F7C8C1', text: '#4A0F0A', accent: '#B3261E' },
  sand: { fill: '#F9EED6', disc: '#F0D9A6', text: '#38250A', accent: '#8A4F0B' },
  sky: { fill: '#E2ECF7', disc: '#C3D8F1', text: '#10274C', accent: '#2B5398' },
};

const BEZEL_WIDTH = 10;

function toDataUri(mimeType: string, bytes: Buffer) {
  return `data:${mimeType};base64,${bytes.toString('base64')}`;
}

function renderFontFace(family: string, fontPath: string) {
  const bytes = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`));
  return `@font-face { font-family: ${family}; src: url(${toDataUri('font/ttf', bytes)}); }`;
}

function renderDocument(background: Slide['background'], body: string) {
  const { fill, disc, text, accent } = BACKGROUNDS[background];
  return `<!doctype html>
    <style>
      ${renderFontFace('Lora', 'lora/600SemiBold/Lora_600SemiBold.ttf')}
      ${renderFontFace('Figtree', 'figtree/500Medium/Figtree_500Medium.ttf')}
      body { margin: 0; height: 100vh; overflow: hidden; background: ${fill}; color: ${text}; font-family: Figtree; }
      body > *, .device > * { position: absolute; }
      h1 { margin: 0; font: 400 1em/1.16 Lora; }
      em { color: ${accent}; font-style: normal; }
      p { margin: 0.7em 0 0; font-size: 0.5em; line-height: 1.3; }
      .disc { aspect-ratio: 1; border-radius: 50%; background: ${disc}; }
      .picture { filter: drop-shadow(0 0.5vw 0.6vw #0003); }
      .device { border: ${BEZEL_WIDTH}px solid #1A1C19; outline: 1.5px solid #6B736C; border-radius: 48px; box-shadow: 0 18px 44px #0004; transform-origin: top; }
      .status { inset: 15px 28px auto; display: flex; justify-content: space-between; font-size: 15px; }
      .callout { border-radius: 16px; box-shadow: 0 0 0 2px #FFF, 0 8px 22px #0005; }
    </style>
    ${body}`;
}

function renderStatusBar({ clockText, isDark }: Capture) {
  return `<div class="status" style="color: ${(isDark ? darkPalette : lightPalette).onBackground}">
    ${clockText}
    <svg width="54" height="16" fill="currentColor">
      <path d="M0 10h3v5H0zM5 8h3v7H5zM10 5h3v10h-3zM15 3h3v12h-3zM51 7h2v4h-2z"/>
      <rect x="26" y="3" width="24" height="12" rx="3.5"/>
    </svg>
  </div>`;
}

function renderDevice(capture: Capture, position: string) {
  const { width, height, png, calloutBox: box } = capture;
  const image = `background: url(${toDataUri('image/png', png)}) 0 0 / ${width}px ${height}px no-repeat padding-box`;
  const callout = box
    ? `<div class="callout" style="${image}; background-position: -${box.x}px -${box.y}px;
        left: ${box.x}px; top: ${box.y}px; width: ${box.width}px; height: ${box.height}px; scale: 1.24"></div>`
    : '';
  return `<div class="device" style="${image}; width: ${width}px; height: ${height}px; ${position}">
    ${renderStatusBar(capture)}${callout}
  </div>`;
}

function renderPicture(name: PictureName, position: string) {
  return `<div class="picture" style="${position}">${buildPictureSvg(name)}</div>`;
}

export function renderSlide(slide: Slide, capture: Capture, size: Size) {
  const fontSize = Math.min(size.width * 0.086, size.height * 0.043);
  const captionHeight = fontSize * 5.2;
  const availableHeight = size.height * 0.97 - captionHeight;
  const deviceWidth = capture.width + 2 * BEZEL_WIDTH;
  const deviceHeight = capture.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(availableHeight / deviceHeight, (size.width * 0.82) / deviceWidth);
  const deviceTop = captionHeight + (availableHeight - deviceHeight * scale) / 2;
  const deviceMargin = (size.width - deviceWidth * scale) / 2;
  const pictureWidth = Math.min(fontSize * 2.1, deviceMargin * 1.15);
  // Each picture is partly behind the device, so that it covers nothing on the screen.
  const inset = deviceMargin - pictureWidth * 0.82;
  const picturePositions = [
    `left: ${inset}px; top: 23%; rotate: -16deg`,
    `right: ${inset}px; top: 54%; rotate: 14deg`,
    `left: ${inset}px; top: 79%; rotate: -10deg`,
  ];
  const pictures = slide.pictures.map((name, index) =>
    renderPicture(name, `width: ${pictureWidth}px; ${picturePositions[index]}`)
  );

  return renderDocument(
    slide.background,
    `<div class="disc" style="width: 170vw; left: -35vw; top: 40%"></div>
    <header style="inset: 1.15em 0 auto; font-size: ${fontSize}px; text-align: center">
      <h1>${slide.titleLines[0]}<br><em>${slide.titleLines[1]}</em></h1>
      <p>${slide.subtitle}</p>
    </header>
    ${pictures.join('')}
    ${renderDevice(capture, `left: 50%; top: ${deviceTop}px; translate: -50%; scale: ${scale}`)}`
  );
}

/** Lengths are in pixels of Google Play's 1024 × 500 graphic. */
export function renderFeatureGraphic(capture: Capture) {
  return renderDocument(
    'green',
    `<div class="disc" style="width: 640px; left: 470px; top: 30px"></div>
    <header style="left: 84px; top: 78px; width: 400px; font-size: 92px">
      <div style="width: 120px; height: 120px; margin-left: -10px">${readFileSync('src/assets/app/mark.svg', 'utf8')}</div>
      <h1>Pipkin</h1>
      <p style="font-size: 29px"><em>${onboarding.tagline}</em></p>
    </header>
    ${renderPicture('peanut', 'width: 100px; left: 536px; top: 84px; rotate: -14deg')}
    ${renderPicture('milk', 'width: 104px; left: 532px; top: 330px; rotate: -10deg')}
    ${renderPicture('egg', 'width: 92px; left: 898px; top: 130px; rotate: 16deg')}
    ${renderPicture('strawberry', 'width: 96px; left: 902px; top: 350px; rotate: 12deg')}
    ${renderDevice(capture, 'left: 560px; top: 48px; scale: 0.72')}`
  );
}

export function renderIcon() {
  const iconUri = toDataUri('image/png', readFileSync('src/assets/app/icon.png'));
  return renderDocument('green', `<img src="${iconUri}" style="width: 100vw">`);
}
