const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } =
    require('../app.json').expo;

module.exports = {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: { lang: 'en-GB' },
};
