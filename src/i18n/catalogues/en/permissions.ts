/** The reasons in iOS's permission prompts. app.config.ts builds them into the app. */
export const permissions = {
  location:
    'Alidade uses your position to show your boat on the chart, guide you along a route and warn of collisions.',
  localNetwork: 'Alidade connects to the WiFi gateway on board to receive GPS and AIS data.',
} as const;
