import { useLocalSearchParams } from 'expo-router';

const ID_PATTERN = /^\d{1,16}$/;

/** Null when the route parameter `name` is missing or is not an id. */
export function useIdParameter(name: 'messageId' | 'threadId'): number | null {
  const parameter = useLocalSearchParams<Record<string, string>>()[name];
  return parameter !== undefined && ID_PATTERN.test(parameter) ? Number(parameter) : null;
}
