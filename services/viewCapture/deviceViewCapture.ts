import { captureRef } from 'react-native-view-shot';

import { prepareFile } from '../files/deviceFiles';
import type { ViewCapture } from './viewCapture';

export const deviceViewCapture: ViewCapture = {
  async capture(view, path) {
    // Without useRenderInContext, iOS reports success with a blank image for a tall view.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    const file = prepareFile(path);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },
};
