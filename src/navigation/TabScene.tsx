/** A phone takes hidden tabs off the screen by itself. */
export { Fragment as TabScene } from 'react';
