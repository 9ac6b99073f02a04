// These functions run inside the page, so each is whole in itself.

/** Enlarges text alone, as a phone's font scale does. Returns a function that undoes it. */
export const scaleText = (scale: number): (() => void) => {
  interface Fiber {
    return: Fiber | null;
    memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  }
  // The browser build drops the props that limit scaling, but React still holds them.
  const limitOf = (element: Element): number => {
    const own = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = own?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return scale;
  };
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input')];
  const sizes = texts.flatMap(element =>
    ['font-size', 'line-height'].map(property => ({
      style: element.style,
      property,
      before: element.style.getPropertyValue(property),
      px:
        parseFloat(getComputedStyle(element).getPropertyValue(property)) *
        Math.min(scale, limitOf(element)),
    }))
  );
  sizes.forEach(({ style, property, px }) => px && style.setProperty(property, `${px}px`));
  return () => sizes.forEach(({ style, property, before }) => style.setProperty(property, before));
};

/** Targets under 44 points, and text or targets that are cut off or leave the screen sideways. */
export const layoutFaults = (except: string): string[] => {
  const TARGETS =
    'a[href], button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const SLACK = 2;
  const shown = (selector: string): HTMLElement[] =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest(except)
    );
  const nameOf = (element: HTMLElement): string =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  const isCutOff = (element: HTMLElement): boolean => {
    const box = element.getBoundingClientRect();
    let [sideways, upright] = [true, true];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      // What can be scrolled into view is not lost.
      if (overflowX === 'auto') sideways = false;
      if (overflowY === 'auto') upright = false;
      const holds = overflowX === 'hidden' || overflowY === 'hidden' || parent.matches(TARGETS);
      if (!holds) continue;
      if (sideways && (box.left < frame.left - SLACK || box.right > frame.right + SLACK))
        return true;
      if (upright && (box.top < frame.top - SLACK || box.bottom > frame.bottom + SLACK))
        return true;
    }
    return false;
  };

  const tooSmall = shown(TARGETS).filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44
  );
  return [
    ...tooSmall.map(each => `${nameOf(each)} is ${each.offsetWidth} by ${each.offsetHeight}`),
    ...shown(`[dir=auto], ${TARGETS}`)
      .filter(isCutOff)
      .map(each => `${nameOf(each)} is cut off`),
    ...(document.documentElement.scrollWidth > innerWidth ? ['The page scrolls sideways'] : []),
  ];
};
