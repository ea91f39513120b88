const { getDefaultConfig } = require("expo/metro-config");

// toastify-react-native optionally requires these icon families for its default toast, which the
// app does not use. Excluding them keeps 1.6 MB of fonts out of the bundles.
const UNUSED_ICON_FAMILIES =
  /vector-icons[\\/](AntDesign|Entypo|Feather|FontAwesome5?|Ionicons|MaterialIcons|Octicons|SimpleLineIcons)\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_FAMILIES].flat();

module.exports = config;
