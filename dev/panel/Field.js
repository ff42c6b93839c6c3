import {useId, useState} from 'react';
import {DEFAULT_DEVICE_STATE} from '../fakes/deviceState';

function ListControl({options, value, onCommit, ...attributes}) {
  // A value set through window.simulator can be missing from the list.
  const isListed = options.some(([optionValue]) => optionValue === value);
  const shownOptions = isListed
    ? options
    : [...options, [value, String(value)]];
  return (
    <select
      {...attributes}
      value={String(value)}
      onChange={event => onCommit(shownOptions[event.target.selectedIndex][0])}>
      {shownOptions.map(([optionValue, text]) => (
        <option key={text} value={String(optionValue)}>
          {text}
        </option>
      ))}
    </select>
  );
}

function parseInput({type, value, validity, validationMessage}) {
  if (!validity.valid) {
    throw new Error(validationMessage);
  }
  if (value === '') {
    return null;
  }
  return type === 'number' ? Number(value) : value;
}

/** Commits on Enter or blur, so that the app never sees half a value. */
function InputControl({value, onCommit, ...attributes}) {
  const [draft, setDraft] = useState(null);

  function commitDraft({target}) {
    try {
      if (draft) {
        onCommit(parseInput(target));
        setDraft(null);
      }
    } catch (error) {
      setDraft({...draft, errorMessage: error.message});
    }
  }

  return (
    <>
      <input
        {...attributes}
        value={draft?.text ?? value ?? ''}
        aria-invalid={Boolean(draft?.errorMessage)}
        onChange={event => setDraft({text: event.target.value})}
        onBlur={commitDraft}
        onKeyDown={event => event.key === 'Enter' && commitDraft(event)}
      />
      {draft?.errorMessage && <p role="alert">{draft.errorMessage}</p>}
    </>
  );
}

export function Field({field, state, onPatch}) {
  const id = useId();
  const value = field.getValue(state);
  const controlProps = {
    id,
    value,
    disabled: field.isDisabled?.(state),
    onCommit: newValue => onPatch(field.createPatch(newValue, state)),
    'data-changed': value !== field.getValue(DEFAULT_DEVICE_STATE),
  };
  return (
    <div className={field.isWide ? 'field wide' : 'field'}>
      <label htmlFor={id}>{field.label}</label>
      {field.options ? (
        <ListControl options={field.options} {...controlProps} />
      ) : (
        <InputControl {...field.input} {...controlProps} />
      )}
    </div>
  );
}
