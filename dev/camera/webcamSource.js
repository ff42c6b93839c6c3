import {createRef, useEffect, useState} from 'react';

const CONSTRAINTS = {video: {facingMode: 'environment', width: {ideal: 1920}}};

const stopStream = stream => stream?.getTracks().forEach(track => track.stop());

/** The computer's webcam. Unlike the other sources, it encodes at each capture. */
export function createWebcamSource() {
  const videoRef = createRef();

  function LiveImage() {
    const [error, setError] = useState(null);
    useEffect(() => {
      const video = videoRef.current;
      const opening = navigator.mediaDevices
        .getUserMedia(CONSTRAINTS)
        .then(stream => (video.srcObject = stream), setError);
      return () => {
        opening.then(stopStream);
      };
    }, []);

    return error ? (
      <p>
        The webcam is not available. Choose another camera source in the
        simulator panel.
      </p>
    ) : (
      <video ref={videoRef} autoPlay muted playsInline />
    );
  }

  async function readFrame({zoom}) {
    const video = videoRef.current;
    if (!video?.videoWidth) {
      throw new Error('The webcam has delivered no frame');
    }
    const {videoWidth, videoHeight} = video;
    const canvas = new OffscreenCanvas(videoWidth, videoHeight);
    const context = canvas.getContext('2d');
    context.setTransform(zoom, 0, 0, zoom, videoWidth / 2, videoHeight / 2);
    context.drawImage(video, -videoWidth / 2, -videoHeight / 2);
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.9});
    return new Uint8Array(await blob.arrayBuffer());
  }

  return {LiveImage, readFrame};
}
