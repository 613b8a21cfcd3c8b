export { SimulationView as default } from '@/features/simulations';
