import { registerRootComponent } from 'expo';
import { App } from './src/app/App.tsx';

registerRootComponent(App);
