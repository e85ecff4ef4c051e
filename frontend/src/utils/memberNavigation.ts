import type { NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from '../navigation/routes';

type Navigation = Pick<NavigationProp<RootStackParamList>, 'navigate'>;

/**
 * Pops to the member's route if the stack has it, as from a conversation to its profile and back.
 * Without `pop` the router moves that route to the top, and the native stack does not support reordering its screens.
 */
const POP_TO_EXISTING_ROUTE = { pop: true };

export function getMemberRouteId({ params }: { params: { userId: string } }): string {
  return params.userId;
}

export function navigateToProfile(navigation: Navigation, userId: string): void {
  navigation.navigate('ProfileDetail', { userId }, POP_TO_EXISTING_ROUTE);
}

export function navigateToConversation(navigation: Navigation, userId: string): void {
  navigation.navigate('Conversation', { userId }, POP_TO_EXISTING_ROUTE);
}
