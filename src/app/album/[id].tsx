export { AlbumDetailScreen as default } from '../../screens/album-detail/album-detail-screen';
