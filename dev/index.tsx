/** The development entry: the app in a browser, on browser adapters and a simulated phone. */
import '@expo/metro-runtime';
import './browser/page/page.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DesignTokensProvider } from '@/theme';

import { AppPage } from './browser/page/AppPage';
import { closeOnEscape } from './browser/page/closeOnEscape';
import { expandPanelOnScroll } from './browser/page/expandPanelOnScroll';
import { guardDoubleClicks } from './browser/page/guardDoubleClicks';
import { selectPageLayout } from './browser/page/pageLayout';
import { WidePage } from './browser/page/WidePage';
import { startBrowserApp } from './browser/startBrowserApp';

const layout = selectPageLayout();
document.documentElement.dataset.layout = layout;
guardDoubleClicks();
closeOnEscape();
expandPanelOnScroll();
// The wide page runs no app itself: its iframe loads this entry again.
const startupStore = layout === 'wide' ? null : startBrowserApp();

function DevRoot(): ReactElement {
  return (
    <DesignTokensProvider>
      {startupStore ? (
        <AppPage startupStore={startupStore} hasHandle={layout === 'full'} />
      ) : (
        <WidePage />
      )}
    </DesignTokensProvider>
  );
}

registerRootComponent(DevRoot);
