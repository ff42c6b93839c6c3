import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 500;

const FLAG_LABELS = {
  isCameraRunning: 'Camera',
  isPositionWatching: 'GPS',
  isCompassWatching: 'Compass',
  isScreenKeptOn: 'Wake lock',
};

/** Shows which parts of the device the app keeps running. */
export function ActivityList({getActivity}) {
  const [activity, setActivity] = useState(getActivity);

  useEffect(() => {
    const intervalId = setInterval(
      () => setActivity(getActivity()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [getActivity]);

  return (
    <ul className="activity" aria-label="Device activity">
      {Object.entries(FLAG_LABELS).map(([flagName, label]) => (
        <li key={flagName} data-active={activity[flagName]}>
          {label} {activity[flagName] ? 'on' : 'off'}
        </li>
      ))}
      {activity.openedSettings.length > 0 && (
        <li>System settings opened {activity.openedSettings.length}×</li>
      )}
    </ul>
  );
}
