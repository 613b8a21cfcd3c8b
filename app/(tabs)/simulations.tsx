export { SimulationsView as default } from '@/features/simulations';
