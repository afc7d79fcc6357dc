/** Resolves once the answer to a tap has been drawn. Await it before work that grows with the voyage. */
export const afterPaint = () => new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
