export { ScreenGuard as sceneLayout } from '../shared/ui/ScreenGuard';

export const presentation = 'card';
