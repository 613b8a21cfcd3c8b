import { Button, type ButtonProps } from './Button';

/** A pill that is on or off. */
export function Chip({ selected, ...rest }: Omit<ButtonProps, 'tone'> & { selected: boolean }) {
  return (
    <Button compact role="checkbox" aria-checked={selected} tone={selected ? 'solid' : 'card'} {...rest} />
  );
}
