import {useState} from 'react';
import {chooseImage} from '../browser/fileDialogs';
import {transcodeImage} from '../browser/imageOperations';

const JPEG_OPTIONS = {maxLongEdge: 4032, format: 'jpeg', quality: 0.9};

/** A camera delivers JPEG, so any other format is converted once. */
async function convertToJpeg(bytes) {
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  return isJpeg ? bytes : (await transcodeImage(bytes, JPEG_OPTIONS)).bytes;
}

export function CameraImageButton({onPatch}) {
  const [hasFailed, setHasFailed] = useState(false);

  async function chooseCameraImage() {
    setHasFailed(false);
    const bytes = await chooseImage();
    if (bytes) {
      const cameraImageUrl = URL.createObjectURL(
        new Blob([await convertToJpeg(bytes)]),
      );
      await onPatch({cameraImageUrl});
      URL.revokeObjectURL(cameraImageUrl);
    }
  }

  return (
    <div className="field wide">
      <button
        onClick={() => chooseCameraImage().catch(() => setHasFailed(true))}>
        Use an image file…
      </button>
      {hasFailed && <p role="alert">This browser cannot read that image.</p>}
    </div>
  );
}
