export { GroupInfoScreen as default } from '../../features/groups/group-info-screen';
