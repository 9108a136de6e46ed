import { createGatewayServer } from './stand-ins/gateway-server';
import { createRuleGateway, GATEWAY_RULES } from './stand-ins/rule-gateway';

const url = await createGatewayServer(createRuleGateway()).listen({
  host: '127.0.0.1',
  port: 4000,
});
console.log(
  `Stand-in gateway, for a rehearsal of npm start: GATEWAY_URL=${url}\n\n${GATEWAY_RULES}`,
);
