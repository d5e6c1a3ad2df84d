import { useEffect, useImperativeHandle, useState } from 'react';

import type { Camera, ViewfinderProps } from '../../src/services/capture/camera';
import { DESK_COLOR, type SampleImages } from './sample-images';

/** A camera that points at a sample on a desk. A click on the viewfinder shows the next sample. */
export function createSampleCamera(samples: SampleImages): Camera {
  function Viewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
    const [clickCount, setClickCount] = useState(0);
    const [previewUri, setPreviewUri] = useState<string>();
    const sampleIds = samples.listIds();
    const sampleId = sampleIds[clickCount % sampleIds.length] ?? '';

    useImperativeHandle(ref, () => ({ takePhoto: async () => (await samples.createPhoto(sampleId)).uri }));
    useEffect(() => {
      void samples.createPhoto(sampleId).then(({ uri }) => setPreviewUri(uri));
    }, [sampleId]);

    return (
      <img
        src={previewUri}
        alt=""
        title="Click for another sample"
        onLoad={onReady}
        onClick={() => setClickCount(clickCount + 1)}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'contain',
          background: DESK_COLOR,
          filter: isTorchOn ? 'none' : 'brightness(0.9)',
        }}
      />
    );
  }

  return { requestAccess: async () => true, hasAccess: async () => true, Viewfinder };
}
