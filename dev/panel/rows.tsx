import { useSelector } from '@legendapp/state/react';
import { GroupRow, Segments, showFailure, SwitchRow, type IconName } from '@/shared';
import { switches, type Switches } from '../switches';

type NamesOf<Value> = {
  [Name in keyof Switches]: Switches[Name] extends Value ? Name : never;
}[keyof Switches];

interface RowProps<Name> {
  name: Name;
  label: string;
  icon: IconName;
  detail?: string;
}

export function Toggle({ name, ...row }: RowProps<NamesOf<boolean>>) {
  const on = useSelector(() => switches.get()[name]);
  return (
    <SwitchRow {...row} on={on} onChange={(value) => switches.change({ [name]: value }).catch(showFailure)} />
  );
}

interface ChoiceProps<Name extends NamesOf<string>> extends RowProps<Name> {
  options: [value: Switches[Name], label: string][];
  choose?(value: Switches[Name]): Promise<void>;
}

export function Choice<Name extends NamesOf<string>>(props: ChoiceProps<Name>) {
  const { name, options, choose = (value) => switches.change({ [name]: value }), ...row } = props;
  const current = useSelector(switches.get);
  return (
    <GroupRow {...row}>
      <Segments
        label={row.label}
        options={options.map(([value, label]) => ({ value, label }))}
        value={current[name]}
        onChange={(value) => choose(value).catch(showFailure)}
      />
    </GroupRow>
  );
}
