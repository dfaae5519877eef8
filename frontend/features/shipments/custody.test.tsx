// One file, since each start of the whole app is slow. The stories are in ./test.
import './test/receipt';
import './test/late';
import './test/sending';
