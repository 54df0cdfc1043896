"""The PIN of the private space. The app hashes and checks it; the server stores the hash."""
