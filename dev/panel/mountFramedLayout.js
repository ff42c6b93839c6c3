import {useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {SimulatorPanel} from './SimulatorPanel';
import './panel.css';

function FramedLayout({appUrl}) {
  const [{simulator, isStarting}, setStatus] = useState({isStarting: true});

  useEffect(() => {
    // The last simulator stays on display while the app restarts.
    const updateStatus = () =>
      setStatus(status => ({
        simulator: window.simulator ?? status.simulator,
        isStarting: !window.simulator,
      }));
    window.addEventListener('simulatorchange', updateStatus);
    return () => window.removeEventListener('simulatorchange', updateStatus);
  }, []);

  return (
    <main className="framed-layout">
      <iframe
        className="phone"
        title="Stampline app"
        src={appUrl}
        allow="camera"
      />
      <section className="panel" aria-label="Simulator" inert={isStarting}>
        {simulator ? (
          <SimulatorPanel simulator={simulator} />
        ) : (
          <p>Starting the app…</p>
        )}
      </section>
    </main>
  );
}

export function mountFramedLayout() {
  // The app in the frame takes the query, which applies only once.
  const {href, pathname} = window.location;
  window.history.replaceState(null, '', pathname);
  createRoot(document.getElementById('root')).render(
    <FramedLayout appUrl={href} />,
  );
}
