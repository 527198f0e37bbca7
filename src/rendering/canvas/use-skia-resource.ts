import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

interface SkiaResource {
  dispose(): void;
}

function disposeResource(resource: SkiaResource): void {
  'worklet';
  resource.dispose();
}

/**
 * Holds a Skia object for a canvas layer. It is created again when `createResource` changes or `subscribe` calls its
 * listener, so memoize both. The old object is disposed on the UI thread, after the layer has stopped reading it.
 */
export function useSkiaResource<Resource extends SkiaResource>(
  createResource: () => Resource | null,
  subscribe?: (listener: () => void) => () => void,
): SharedValue<Resource | null> {
  const sharedResource = useSharedValue<Resource | null>(null);
  useLayoutEffect(() => {
    let resource: Resource | null = null;
    function replaceResource(nextResource: Resource | null): void {
      sharedResource.set(nextResource);
      if (resource) scheduleOnUI(disposeResource, resource);
      resource = nextResource;
    }
    replaceResource(createResource());
    const unsubscribe = subscribe?.(() => replaceResource(createResource()));
    return () => {
      unsubscribe?.();
      replaceResource(null);
    };
  }, [createResource, subscribe, sharedResource]);
  return sharedResource;
}
