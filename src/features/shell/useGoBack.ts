import { useRouter, type Href } from 'expo-router';

export const HOME = '/items';

/** Goes back or, when a reload or a link left nothing to go back to, to `fallback`. */
export function useGoBack(fallback: Href = HOME): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
