import { useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapabilities } from '@/entitlement/use-tier';
import { Button } from '@/ui/button';
import { MessageView } from '@/ui/message-view';
import { Footer, Screen } from '@/ui/screen';
import { useGoBack } from '@/ui/use-go-back';

import { PlusOffer } from './plus-offer';

/** `next` can come from a deep link, so any other value is ignored. */
const NEXT_ROUTE_NAMES = ['retro-stamp', 'report', 'custom-line'] as const;

/** Returns a function that replaces this screen with the `next` route, or else goes back. */
function useOpenNextRoute(): () => void {
  const { next } = useLocalSearchParams();
  const navigation = useNavigation();
  const router = useRouter();
  const goBack = useGoBack();
  const routeName = NEXT_ROUTE_NAMES.find((name) => name === next);
  if (routeName === undefined) return goBack;
  return () => {
    // The focus check ignores a second tap. On iOS, a push would open the route as another modal.
    if (navigation.isFocused()) router.replace(`/${routeName}`);
  };
}

export function PlusScreen(): ReactNode {
  const { t } = useTranslation();
  const { canUpgrade } = useCapabilities();
  const [wasOwnedAtMount] = useState(!canUpgrade);
  const openNextRoute = useOpenNextRoute();

  if (canUpgrade) return <PlusOffer />;

  const messageKey = wasOwnedAtMount ? 'plus.owned' : 'plus.unlocked';
  return (
    <Screen>
      <MessageView
        icon="check-bold"
        tone="accent"
        title={t(`${messageKey}.title`)}
        body={t(`${messageKey}.body`)}
      />
      <Footer>
        <Button label={t('common.continue')} onPress={openNextRoute} />
      </Footer>
    </Screen>
  );
}
