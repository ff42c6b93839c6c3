import {useEffect, useState} from 'react';

/** Shows `frame`, a promise of image bytes. Keeps the last image until then. */
export function FrameImage({frame}) {
  const [url, setUrl] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    frame.then(
      bytes => isCurrent && setUrl(URL.createObjectURL(new Blob([bytes]))),
      () => isCurrent && setUrl(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [frame]);
  useEffect(() => () => URL.revokeObjectURL(url), [url]);

  return url && <img src={url} alt="" />;
}
