export { storedPushGateway as localPushGateway } from '../../server/src/notifications/stored-push-gateway';
