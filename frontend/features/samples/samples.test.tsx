// One file, since each start of the whole app is slow. The stories are in ./test.
import './test/list';
import './test/detail';
import './test/edit';
import './test/invalidate';
import './test/holds';
import './test/history';
