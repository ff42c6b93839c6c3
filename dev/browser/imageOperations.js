// Pixel work runs in a worker, as a phone runs it off the JavaScript thread.
let worker = null;

function startWorker() {
  worker = new Worker(new URL('./imageWorker.js', import.meta.url), {
    type: 'module',
  });
  worker.onerror = () => {
    worker = null;
  };
  return worker;
}

/** Resolves to `{bytes, width, height}`. */
async function runInWorker(name, options) {
  const target = worker ?? startWorker();
  const {port1, port2} = new MessageChannel();
  const {promise, resolve} = Promise.withResolvers();
  port1.onmessage = resolve;
  target.addEventListener('error', resolve);
  target.postMessage({name, options}, [port2]);

  const {data} = await promise;
  target.removeEventListener('error', resolve);
  port1.close();
  if (!data?.image) {
    throw new Error(data?.errorMessage ?? 'The image worker failed to start');
  }
  return data.image;
}

export const renderScene = options => runInWorker('renderScene', options);

export const transcodeImage = (bytes, options) =>
  runInWorker('transcodeImage', {bytes, ...options});
