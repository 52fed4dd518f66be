/// <reference types="vite/client" />
import './page.css';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { createBrowserServices } from './browserServices';
import { installFonts } from './fonts';

// react-native-web has this only under its older name, and the bottom sheet calls it on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const container = document.getElementById('root') as HTMLElement;
createRoot(container).render(<App services={await createBrowserServices(await installFonts())} />);
