import type { Printing } from '../types';

const FRAME_ID = 'printout';

export const printing: Printing = {
  /** From a frame of its own, so that the document is printed and the screen is not. */
  async print(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      inert: true,
      srcdoc: html,
    });
    // Not hidden, since some browsers print a frame without a layout as a blank page.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
