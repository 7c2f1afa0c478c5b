export { AlbumsScreen as default } from '../../screens/albums/albums-screen';
