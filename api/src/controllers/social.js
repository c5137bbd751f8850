export const socialRouters = [];
