import appConfig from '../app.json';

export const appInfo = {
    version: appConfig.expo.version,
    supportEmail: appConfig.expo.extra.supportEmail,
};
