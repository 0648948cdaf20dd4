/**
 * Metro cannot bundle images that a stylesheet refers to. Leaflet's stylesheet has three, for the
 * layer control and the default marker, neither of which the map uses.
 */
const removeLeafletImages = {
  postcssPlugin: 'remove-leaflet-images',
  Declaration(declaration) {
    if (declaration.value.startsWith('url(images/')) declaration.remove();
  },
};

module.exports = { plugins: [removeLeafletImages] };
