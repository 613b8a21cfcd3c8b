import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Group, Icon, Tap, Text, useFill, type IconName } from '@/shared';
import { radius, space } from '@/theme';
import type { Simulation } from '../lib/simulations';

interface SimulationGroupProps {
  label: string;
  simulations: readonly Simulation[];
  onOpen?(): void;
}

export function SimulationGroup({ label, simulations, onOpen }: SimulationGroupProps) {
  if (simulations.length === 0) return null;
  const open = (simulationId: string) => {
    onOpen?.();
    router.navigate({ pathname: '/simulation/[simulationId]', params: { simulationId } });
  };
  return (
    <Group label={label}>
      {simulations.map((simulation) => (
        <SimulationRow key={simulation.id} simulation={simulation} onPress={() => open(simulation.id)} />
      ))}
    </Group>
  );
}

function SimulationRow({ simulation, onPress }: { simulation: Simulation; onPress(): void }) {
  const { ink, surface } = useFill(simulation.subject === 'math' ? 'accent' : 'soft');
  return (
    <Tap onPress={onPress} style={styles.row} testID="simulation">
      <View style={[styles.tile, surface]}>
        <Icon name={simulation.icon as IconName} size={24} color={ink} />
      </View>
      <View style={styles.words}>
        <Text variant="book">{simulation.title}</Text>
        <Text variant="small" color="muted">
          {simulation.summary}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="muted" mirrored />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: { width: 56, height: 56, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});
