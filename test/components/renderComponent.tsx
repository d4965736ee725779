import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createI18n} from '../../src/localization/createI18n';

const i18n = createI18n('en');

/** Renders `element` under the providers that shared components need. */
export function renderComponent(element: React.ReactElement) {
  return render(element, {wrapper: Providers});
}

function Providers({children}: React.PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
