// First, because it must run before any schema is built.
import '@/lib/zodSettings';
import { registerRootComponent } from 'expo';
import { EchoesApp } from '@/app/EchoesApp';

registerRootComponent(EchoesApp);
