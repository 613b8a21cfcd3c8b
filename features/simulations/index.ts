export { LinkedSimulationsSheet } from './components/LinkedSimulationsSheet';
export { useLinkedSimulations } from './hooks/useSimulations';
export { SimulationsView } from './views/SimulationsView';
export { SimulationView } from './views/SimulationView';
