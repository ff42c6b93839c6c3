import {useSyncExternalStore} from 'react';
import {SHUTTER_BUTTONS} from '../browser/shutterKeyBindings';
import {DEFAULT_DEVICE_STATE} from '../fakes/deviceState';
import {ActivityList} from './ActivityList';
import {CameraImageButton} from './CameraImageButton';
import {Field} from './Field';
import {FIELD_GROUPS} from './fields';

function Actions({simulator}) {
  return (
    <>
      <div className="actions">
        {SHUTTER_BUTTONS.map(({name, label, keys}) => (
          <button
            key={name}
            className="primary"
            onClick={() => simulator.pressButton(name)}>
            {label} <kbd aria-hidden>{keys[0]}</kbd>
          </button>
        ))}
      </div>
      <div className="actions">
        <button onClick={simulator.loadSampleJobs}>Load sample jobs</button>
        <button onClick={() => simulator.setDeviceState(DEFAULT_DEVICE_STATE)}>
          Restore defaults
        </button>
        <button onClick={simulator.restartApp}>Restart app</button>
        <button className="destructive" onClick={simulator.resetApp}>
          Reset app
        </button>
      </div>
    </>
  );
}

export function SimulatorPanel({simulator}) {
  const {getActivity, getDeviceState, setDeviceState, subscribeToDeviceState} =
    simulator;
  const state = useSyncExternalStore(subscribeToDeviceState, getDeviceState);

  return (
    <>
      <header>
        <h1>Stampline simulator</h1>
        <ActivityList getActivity={getActivity} />
      </header>
      <Actions simulator={simulator} />
      <div className="groups">
        {Object.entries(FIELD_GROUPS).map(([title, fields]) => (
          <section key={title} className="group">
            <h2 className="wide">{title}</h2>
            {fields.map(field => (
              <Field
                key={field.label}
                field={field}
                state={state}
                onPatch={setDeviceState}
              />
            ))}
            {fields === FIELD_GROUPS.Camera && (
              <CameraImageButton onPatch={setDeviceState} />
            )}
          </section>
        ))}
      </div>
    </>
  );
}
