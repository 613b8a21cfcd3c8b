import { useSelector } from '@legendapp/state/react';
import { Group, GroupRow, showFailure, toast } from '@/shared';
import type { Card } from '../card/card';
import { switches } from '../switches';
import { Choice, Toggle } from './rows';

export function CardGroup({ card }: { card: Card }) {
  const inserted = useSelector(() => switches.get().cardInserted);
  const damage = () => card.damageBooks().then((count) => toast(`Books damaged: ${count}`), showFailure);

  return (
    <Group label="SD card">
      <Toggle name="cardInserted" icon="hard-drive" label="Card inserted" />
      <Toggle name="garbleCopies" icon="shuffle" label="Garble copies" detail="Right size, wrong bytes" />
      {inserted && (
        <Choice
          name="cardSpace"
          icon="pie-chart"
          label="Free space"
          options={[
            ['plenty', 'Plenty'],
            ['little', '5 MB'],
            ['none', 'None'],
          ]}
          choose={card.fill}
        />
      )}
      {inserted && (
        <GroupRow
          danger
          icon="slash"
          label="Damage its books"
          detail="The next launch or clean-up finds them"
          end={null}
          onPress={damage}
        />
      )}
    </Group>
  );
}
