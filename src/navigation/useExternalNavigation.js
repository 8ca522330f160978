import { useEffect } from 'react';

import { useServiceContext } from '../context/ServiceContext';

const ROUTE_NAME_BY_HOST = { unlock: 'Unlock', privacy: 'Privacy', limits: 'Limits' };
const LINK_PATTERN = /^fairtime:\/\/\/?(\w+)/;

/**
 * Opens the routes that deep links and `screenTime.pickApps` request, above the current screen. A
 * link to a route that does not exist yet, as during onboarding, is ignored.
 */
export function useExternalNavigation(navigationRef, isReady) {
  const { links, logger, screenTime } = useServiceContext();

  useEffect(() => {
    if (!isReady) return undefined;
    function openLink(url) {
      const routeName = ROUTE_NAME_BY_HOST[url?.match(LINK_PATTERN)?.[1]];
      if (navigationRef.getRootState()?.routeNames.includes(routeName)) {
        navigationRef.navigate(routeName);
      }
    }
    links.getInitialURL().then(openLink, (error) => logger.logError('links', error));
    return links.subscribe(openLink);
  }, [links, logger, navigationRef, isReady]);

  useEffect(() => {
    const { subscribe, getState } = screenTime.pickerRequests;
    return subscribe(() => {
      const { request } = getState();
      if (request) navigationRef.navigate('SelectionPicker', request);
    });
  }, [screenTime, navigationRef]);
}
