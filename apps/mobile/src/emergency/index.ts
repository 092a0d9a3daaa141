export { EmergencyBoard } from './EmergencyBoard';
export { EmergencySetup } from './EmergencySetup';
export { InfoCardForm } from './InfoCardForm';
export { MessageForm } from './MessageForm';
export { emergencyMessagesOf, useEmergencyMessages } from './messages';
