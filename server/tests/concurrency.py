from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, count):
    """Return the results of `function(index)`, called from `count` threads that start together."""
    barrier = Barrier(count)

    def run(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run, range(count)))
