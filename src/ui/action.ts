export type Action = { label: string; onPress: () => void };
