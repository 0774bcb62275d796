import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {DayPicker} from '../platform/DayPicker';
import {SelectBox} from '../platform/SelectBox';
import {Chip, Segmented, type Option} from './Chips';
import {Input, Labelled, type InputProps} from './Input';
import {Toggle} from './Toggle';

/** Binds an input to one value of a `useTypedForm` form. */
interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
}

type Choosing = {options: readonly Option<unknown>[]};

function useBound<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
}: Bound<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return {field, frame: {label, hint, className, error: fieldState.error?.message}};
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & InputProps) {
  const {
    field: {ref, value, onChange, onBlur},
    frame,
  } = useBound({control, name, ...props});
  return (
    <Input {...props} {...frame} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} />
  );
}

export function ToggleField<Values extends FieldValues, Output>(props: Bound<Values, Output>) {
  const {field} = useBound(props);
  return (
    <Toggle label={props.label} hint={props.hint} value={field.value} onChange={field.onChange} />
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Choosing,
) {
  const {field, frame} = useBound(props);
  return (
    <Labelled {...frame}>
      <SelectBox
        label={props.label}
        options={props.options}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

export function SegmentedField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Choosing,
) {
  const {field, frame} = useBound(props);
  return (
    <Labelled {...frame}>
      <Segmented
        label={props.label}
        options={props.options}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

/** Any number of the options, as an array. */
export function ChecksField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Choosing,
) {
  const {field, frame} = useBound(props);
  const chosen: unknown[] = field.value;
  const toggle = (value: unknown) =>
    field.onChange(
      chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value],
    );
  return (
    <Labelled {...frame}>
      <View role="group" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {props.options.map(({value, label}) => (
          <Chip
            key={String(value)}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

export function DayField<Values extends FieldValues, Output>(props: Bound<Values, Output>) {
  const {field, frame} = useBound(props);
  return (
    <Labelled {...frame}>
      <DayPicker label={props.label} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
