import { Dimensions, Platform, type TextProps } from 'react-native';

/** While the root element has this class, `preview.css` applies the scaled sizes. */
const SCALED_CLASS_NAME = 'scaled-text';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web passes neither prop to the DOM, so they are read from the owning components. */
function getMaxFontScale(element: Element): number {
  const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
    Fiber | undefined;
  for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    const maxFontScale = allowFontScaling ? maxFontSizeMultiplier : 1;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const { classList } = document.documentElement;
  classList.remove(SCALED_CLASS_NAME);
  const entries = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span')].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of entries) {
    const scale = Math.min(fontScale, getMaxFontScale(element.closest('[dir]')!));
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', `calc(${lineHeight} * ${scale})`);
  }
  classList.toggle(SCALED_CLASS_NAME, fontScale !== 1);
}

/** Simulates a phone's font scale in a browser, which reports 1 and scales no text. */
export function createFontScaleSetter(): (fontScale: number) => void {
  if (Platform.OS !== 'web') {
    return () => undefined;
  }
  let simulatedFontScale = 1;
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = simulatedFontScale;
  });
  const observer = new MutationObserver(updateText);

  function updateText(): void {
    observer.disconnect();
    scaleTextElements(simulatedFontScale);
    if (simulatedFontScale !== 1) {
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['style'],
      });
    }
  }

  return fontScale => {
    if (fontScale !== simulatedFontScale) {
      simulatedFontScale = fontScale;
      visualViewport?.dispatchEvent(new Event('resize'));
      updateText();
    }
  };
}
