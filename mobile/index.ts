import { registerRootComponent } from 'expo';
import { EchoesApp } from '@/app/EchoesApp';

registerRootComponent(EchoesApp);
