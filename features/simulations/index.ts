export { LinkedSimulationsSheet } from './components/LinkedSimulationsSheet';
export { SimulationsView } from './views/SimulationsView';
export { SimulationView } from './views/SimulationView';
