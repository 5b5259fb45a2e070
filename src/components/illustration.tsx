import { Image, type ImageProps } from 'expo-image';

const SOURCES = {
  bedroom: require('../../assets/illustrations/bedroom.png'),
  cabin: require('../../assets/illustrations/cabin.png'),
  cafe: require('../../assets/illustrations/cafe.png'),
  gallery: require('../../assets/illustrations/gallery.png'),
  kitchen: require('../../assets/illustrations/kitchen.png'),
  loft: require('../../assets/illustrations/loft.png'),
  office: require('../../assets/illustrations/office.png'),
  villa: require('../../assets/illustrations/villa.png'),
};

type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  style: ImageProps['style'];
}

export function Illustration({ name, style }: IllustrationProps) {
  return <Image source={SOURCES[name]} alt="" contentFit="cover" style={style} />;
}
