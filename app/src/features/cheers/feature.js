export const cheersFeature = {};
